import express, { type Express, json } from "express";
import * as z from "zod";

import { createApp } from "../server/src/app";
import type { Backend } from "./backend";
import type { PanelState } from "./panel-state";
import { AI_MODES } from "./stand-ins/ai-modes";

const PANEL_MESSAGE_COUNT = 6;

/** The real API, with the two calls that the dev panel needs in front of it. */
export function createDevApi({ dependencies, inbox, aiService }: Backend): Express {
  return express()
    .get("/dev/panel", (_request, response) => {
      const state: PanelState = {
        messages: inbox.messages.slice(-PANEL_MESSAGE_COUNT).reverse(),
        aiMode: aiService.mode,
      };
      response.json(state);
    })
    .put("/dev/panel", json(), (request, response) => {
      aiService.mode = z.object({ aiMode: z.enum(AI_MODES) }).parse(request.body).aiMode;
      response.sendStatus(204);
    })
    .use(createApp(dependencies));
}
