import {
  departureSchema,
  idSchema,
  timetableQuerySchema,
  timetableSchema,
  trainDetailSchema,
  trainPositionSchema,
} from '@noriba/contract/schemas';
import { z } from 'zod';
import type { Core, Feature } from '../feature';
import { languageOf, sendPrepared, type Api } from '../http';
import type { Operations } from '../operations';
import { createAnswers, type Answers } from './answers';

export function createTrains(core: Core, { operations }: { operations: Operations }): Feature {
  return { routes: (api) => trainRoutes(api, createAnswers(core, operations)) };
}

function trainRoutes(api: Api, answers: Answers): void {
  api.get(
    '/positions',
    {
      schema: {
        summary: 'The trains on a line now',
        querystring: z.object({ lineId: idSchema }),
        response: { 200: z.array(trainPositionSchema) },
      },
    },
    (request, reply) => sendPrepared(request, reply, answers.positions(request.query.lineId)),
  );

  api.get(
    '/trains/:trainId',
    {
      schema: {
        summary: 'A train, with the timetable and expected time of each call',
        params: z.object({ trainId: z.string() }),
        response: { 200: trainDetailSchema },
      },
    },
    (request, reply) =>
      sendPrepared(request, reply, answers.train(request.params.trainId, languageOf(request))),
  );

  api.get(
    '/boards',
    {
      schema: {
        summary: "A station's next three trains in each direction",
        querystring: z.object({ stationId: idSchema }),
        response: { 200: z.array(departureSchema) },
      },
    },
    (request, reply) =>
      sendPrepared(request, reply, answers.board(request.query.stationId, languageOf(request))),
  );

  api.get(
    '/timetables',
    {
      schema: {
        summary: "A station's or bus stop's departures by hour",
        querystring: timetableQuerySchema,
        response: { 200: timetableSchema },
      },
    },
    (request, reply) => sendPrepared(request, reply, answers.timetable(request.query)),
  );
}
