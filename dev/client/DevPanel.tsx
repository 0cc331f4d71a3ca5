import axios from "axios";
import { useEffect, useState } from "react";

import { CAST } from "../demo/cast";
import type { PanelState } from "../panel-state";
import { AI_MODES } from "../stand-ins/ai-modes";
import { BIOMETRIC_MODES, getBiometricMode, setBiometricMode } from "./biometric-mode";

const POLL_INTERVAL_MS = 1_000;

const PANEL_CSS = `
  aside { flex: 1; overflow: auto; padding: 8px 32px 32px; background: #22272e; color: #e6edf3; font: 14px/1.6 system-ui }
  aside h2 { margin: 24px 0 8px; color: #f6c566; font-size: 15px }
  aside td { padding-right: 20px }
  aside code { user-select: all; font-size: 14px }
  aside label { margin-right: 24px }
  aside p { margin: 4px 0 }`;

interface ModeSelectProps<Mode> {
  label: string;
  modes: readonly Mode[];
  initialMode: Mode;
  onChange: (mode: Mode) => unknown;
}

function ModeSelect<Mode extends string>({
  label,
  modes,
  initialMode,
  onChange,
}: ModeSelectProps<Mode>) {
  return (
    <label>
      {label}{" "}
      <select defaultValue={initialMode} onChange={(event) => onChange(event.target.value as Mode)}>
        {modes.map((mode) => (
          <option key={mode}>{mode}</option>
        ))}
      </select>
    </label>
  );
}

export function DevPanel({ apiUrl }: { apiUrl: string }) {
  const panelUrl = `${apiUrl}/dev/panel`;
  const [state, setState] = useState<PanelState | null>(null);

  useEffect(() => {
    const pollState = () =>
      void axios.get<PanelState>(panelUrl).then(
        ({ data }) => setState(data),
        () => setState(null),
      );
    pollState();
    const timer = setInterval(pollState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [panelUrl]);

  return (
    <aside aria-label="Dev panel">
      <style>{PANEL_CSS}</style>
      <h2>Inbox</h2>
      {!state && <p>The dev server is not answering.</p>}
      {state?.messages.length === 0 && <p>Nothing has been sent yet.</p>}
      {state?.messages.map(({ channel, to, text }, index) => (
        <p key={index}>
          <strong>{text}</strong> ({channel} to {to})
        </p>
      ))}
      <h2>Stand-ins</h2>
      <ModeSelect
        label="Biometrics"
        modes={BIOMETRIC_MODES}
        initialMode={getBiometricMode()}
        onChange={setBiometricMode}
      />
      {state && (
        <ModeSelect
          label="AI service"
          modes={AI_MODES}
          initialMode={state.aiMode}
          onChange={(aiMode) => axios.put(panelUrl, { aiMode })}
        />
      )}
      <h2>Test logins</h2>
      <table>
        <tbody>
          {Object.values(CAST).map(({ privacyCode, role, displayName, description }) => (
            <tr key={privacyCode}>
              <td>
                <code>{privacyCode}</code>
              </td>
              <td>{role}</td>
              <td>{displayName}</td>
              <td>{description}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </aside>
  );
}
