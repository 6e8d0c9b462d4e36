import { backup } from './backup';
import { calendarExport } from './calendarExport';
import { common } from './common';
import { detail } from './detail';
import { edit } from './edit';
import { importing } from './importing';
import { reminders } from './reminders';
import { schedule } from './schedule';
import { settings } from './settings';
import { timeZone } from './timeZone';

export const en = {
  backup,
  calendarExport,
  common,
  detail,
  edit,
  importing,
  reminders,
  schedule,
  settings,
  timeZone,
};
