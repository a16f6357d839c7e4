import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/domain/dates/local-date';

export const todaySlice = createSlice({
  name: 'today',
  initialState: '' as LocalDate,
  reducers: { setToday: (_state, action: PayloadAction<LocalDate>) => action.payload },
});

export const { setToday } = todaySlice.actions;
