import { common } from './common';
import { detour } from './detour';
import { express } from './express';
import { more } from './more';
import { planner } from './planner';
import { railInfo } from './railInfo';
import { notifications } from './notifications';
import { station } from './station';
import { status } from './status';
import { system } from './system';
import { timetable } from './timetable';
import { top } from './top';
import { trains } from './trains';
import { watches } from './watches';

export const ja = {
  common,
  detour,
  express,
  more,
  planner,
  railInfo,
  notifications,
  station,
  status,
  system,
  timetable,
  top,
  trains,
  watches,
};
