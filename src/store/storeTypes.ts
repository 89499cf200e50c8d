import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { AppServices } from "../services/AppServices";
import type { sliceReducers } from "./sliceReducers";

export type RootState = {
  [Key in keyof typeof sliceReducers]: ReturnType<(typeof sliceReducers)[Key]>;
};

export interface ThunkServices extends AppServices {
  /** Writes all unsaved changes, and resolves false if one of the writes failed. */
  saveState(): Promise<boolean>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
