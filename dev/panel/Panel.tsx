import { useEffect, useState } from "react";

import { useAppDispatch } from "../../src/hooks/useStore";
import { sampleJournal } from "../sampleJournal";
import { setSwitches, useSwitches } from "../switches";
import { exposeRemote, loadJournal } from "./remote";
import { hasLargeText, setLargeText } from "./textSize";

const SWITCHES = [
  ["failNextWrite", "Make the next write fail"],
  ["denyNotifications", "Deny notifications"],
  ["screenReaderOn", "Act as if a screen reader is on"],
] as const;

export function Panel() {
  const dispatch = useAppDispatch();
  const switches = useSwitches();
  const [status, setStatus] = useState("Replaces what is in this browser’s journal.");

  useEffect(() => exposeRemote(dispatch), [dispatch]);

  function loadSample() {
    loadJournal(dispatch, JSON.stringify(sampleJournal(Date.now()))).then(
      () => setStatus("The sample journal is loaded."),
      () => setStatus("It couldn’t be loaded. Nothing has changed."),
    );
  }

  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Preview controls</h2>
      <button onClick={loadSample}>Load sample journal</button>
      <p role="status">{status}</p>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={switches[name]}
            onChange={({ target }) => setSwitches({ [name]: target.checked })}
          />
          {label}
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          checked={hasLargeText}
          onChange={() => setLargeText(!hasLargeText)}
        />
        200% text
      </label>
      <p>Scheduled reminder: {switches.scheduledReminder}</p>
    </aside>
  );
}
