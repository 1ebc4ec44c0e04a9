import { createSlice } from "@reduxjs/toolkit";

import { entryAdded, entryRemoved } from "../changes";

/** The last entries to come and to go, for the parts of the screen that react to that. */
export const recent = createSlice({
  name: "recent",
  initialState: { addedId: "", removedId: "" },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(entryAdded, (state, { payload }) => {
        state.addedId = payload.id;
      })
      .addCase(entryRemoved, (state, { payload }) => {
        state.removedId = payload.id;
      }),
});
