import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { parkSchema, parkTrailsSchema } from "../../types/catalog";

const cachedAtSchema = z.iso.datetime();
const parkListSchema = z.object({ parks: z.array(parkSchema), cachedAt: cachedAtSchema });
const cachedTrailsSchema = z.extend(parkTrailsSchema, { cachedAt: cachedAtSchema });

export const catalogStateSchema = z.object({
  parkList: z.nullable(parkListSchema),
  trailsByParkId: z.record(z.string(), cachedTrailsSchema),
});
export type CatalogState = z.infer<typeof catalogStateSchema>;

const initialState: CatalogState = { parkList: null, trailsByParkId: {} };

export const catalogSlice = createSlice({
  name: "catalog",
  initialState,
  reducers: {
    parksFetched(state, { payload }: PayloadAction<z.infer<typeof parkListSchema>>) {
      state.parkList = payload;
    },
    trailsFetched(
      state,
      { payload }: PayloadAction<z.infer<typeof cachedTrailsSchema> & { parkId: string }>,
    ) {
      const { parkId, ...cachedTrails } = payload;
      state.trailsByParkId[parkId] = cachedTrails;
    },
  },
});

export const { parksFetched, trailsFetched } = catalogSlice.actions;
