import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { selectParkList, selectParksRequest } from "../store/catalog/catalogSelectors";
import { loadParks, refreshParks } from "../store/catalog/catalogThunks";
import { useAppDispatch, useAppSelector } from "./useAppStore";

/** Returns the cached park list, and loads it at each visit if it is missing or expired. */
export function useParkList() {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(loadParks()), [dispatch]));
  return {
    parkList: useAppSelector(selectParkList),
    request: useAppSelector(selectParksRequest),
    refresh: () => dispatch(refreshParks()),
  };
}
