import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { selectTrailListings } from "../store/catalog/catalogProgressSelectors";
import { selectCachedTrails, selectTrailsRequest } from "../store/catalog/catalogSelectors";
import { loadTrails, refreshTrails } from "../store/catalog/catalogThunks";
import { useAppDispatch, useAppSelector } from "./useAppStore";

/** Returns a park's trails, and loads them at each visit if they are missing, partial or expired. */
export function useParkTrails(parkId: string) {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(loadTrails(parkId)), [dispatch, parkId]));
  return {
    cache: useAppSelector(state => selectCachedTrails(state, parkId)),
    listings: useAppSelector(state => selectTrailListings(state, parkId)),
    request: useAppSelector(state => selectTrailsRequest(state, parkId)),
    refresh: () => dispatch(refreshTrails(parkId)),
  };
}
