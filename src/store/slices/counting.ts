import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import { historyFiltered, historyFiltersCleared } from "./filters";

/** How much of History's selection has been counted, while a long count is under way. */
export const counting = createSlice({
  name: "counting",
  initialState: null as number | null,
  reducers: {
    summaryProgressed: (_, { payload: fraction }: PayloadAction<number>) =>
      fraction < 1 ? fraction : null,
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(historyFiltered, historyFiltersCleared), () => null),
});

export const { summaryProgressed } = counting.actions;
