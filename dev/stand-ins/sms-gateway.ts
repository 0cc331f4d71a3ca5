import express, { text } from "express";

import type { TlsIdentity } from "../../server/src/http/create-server";
import type { Inbox } from "./inbox";
import { serveOnLoopback, type StandIn } from "./stand-in";

const USERNAME = "waymark";
const PASSWORD = "gateway-password";

/** Answers as Kannel's `sendsms` does, including garbling text that is not declared as Unicode. */
export async function startSmsGateway(inbox: Inbox, tlsIdentity?: TlsIdentity): Promise<StandIn> {
  const gateway = express().post("/cgi-bin/sendsms", text(), (request, response) => {
    const to = request.get("X-Kannel-To") ?? "";
    if (
      request.get("X-Kannel-Username") !== USERNAME ||
      request.get("X-Kannel-Password") !== PASSWORD
    ) {
      return response.sendStatus(403);
    }
    if (!/^\+\d+$/.test(to)) return response.sendStatus(400);
    if (inbox.isUnavailable) return response.sendStatus(503);

    const body = request.body as string;
    const isUnicode =
      request.get("X-Kannel-Coding") === "2" &&
      /charset=utf-8/i.test(request.get("Content-Type") ?? "");
    inbox.addMessage({
      channel: "sms",
      to,
      text: isUnicode ? body : Buffer.from(body).toString("latin1"),
    });
    return response.sendStatus(202);
  });
  const { url, close } = await serveOnLoopback(gateway, tlsIdentity);
  return { url: `${url}/cgi-bin/sendsms?username=${USERNAME}&password=${PASSWORD}`, close };
}
