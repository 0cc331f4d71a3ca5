import type { IncomingHttpHeaders } from "node:http";

import express, { type RequestHandler, text } from "express";

import type { AiMode } from "./ai-modes";
import { serveOnLoopback, type StandIn } from "./stand-in";

const SUGGESTIONS = {
  en: [
    "Meet for a two-minute check-in before the first lesson.",
    "Send the family a short weekly note on lessons missed and work due.",
    "Split long assignments into three steps, each with its own date.",
  ],
  tr: [
    "İlk dersten önce iki dakikalık kısa bir görüşme yapın.",
    "Aileye kaçırılan dersleri ve bekleyen ödevleri içeren kısa bir haftalık not gönderin.",
    "Uzun ödevleri, her birinin kendi tarihi olan üç adıma bölün.",
  ],
};

export interface AiStandIn extends StandIn {
  mode: AiMode;
  /** Every request, exactly as received. */
  requests: { path: string; headers: IncomingHttpHeaders; body: string }[];
}

export async function startAiService(): Promise<AiStandIn> {
  const recordAndApplyMode: RequestHandler = (request, response, next) => {
    standIn.requests.push({
      path: request.originalUrl,
      headers: request.headers,
      body: request.body as string,
    });
    const responders: Record<AiMode, () => unknown> = {
      working: next,
      slow: () => undefined,
      failing: () => response.sendStatus(500),
      refusing: () => response.status(403).json({ error: "refused" }),
      nonsensical: () => response.json({ seats: [{ row: 99, col: -1, key: "unknown" }] }),
    };
    responders[standIn.mode]();
  };

  const service = express()
    .use(text({ type: "*/*", limit: "1mb" }), recordAndApplyMode)
    .post("/plans/suggestions", (request, response) => {
      const suggestions = SUGGESTIONS[request.acceptsLanguages("en", "tr") === "tr" ? "tr" : "en"];
      response.json(suggestions.map((suggestion) => ({ text: suggestion, source: "ai" })));
    })
    .post("/seating/suggest", (request, response) => {
      const { cols, students } = JSON.parse(request.body as string) as {
        cols: number;
        students: { key: string }[];
      };
      const seats = students.map(({ key }, index) => ({
        row: Math.floor(index / cols),
        col: index % cols,
        key,
      }));
      response.json({ seats });
    });

  const standIn: AiStandIn = { ...(await serveOnLoopback(service)), mode: "working", requests: [] };
  return standIn;
}
