import { useEffect, useRef } from "react";

import { Button } from "../../src/components/base/Button";
import { Group } from "../../src/components/base/Group";
import { Icon } from "../../src/components/base/Icon";
import { ListRow } from "../../src/components/base/ListRow";
import { Sheet } from "../../src/components/frames/Sheet";
import { SheetBody } from "../../src/components/frames/SheetBody";
import type { CachedFile } from "../../src/device/files";
import { useSheet } from "../../src/hooks/useSheet";
import { download, shareSheet } from "./files";

const DESCRIPTIONS = {
  csv: "CSV table",
  json: "Backup file",
  pdf: "Choose Save as PDF when asked",
};

/** Like a phone's share sheet, it never says whether the file was taken. */
export function ShareDialog() {
  const sheet = useSheet<{ file: CachedFile; onClosed: () => void }>();
  const report = useRef<HTMLIFrameElement>(null);
  const { open, subject } = sheet;

  useEffect(() => {
    shareSheet.show = (file) => new Promise((onClosed) => open({ file, onClosed }));
  }, [open]);

  if (!subject) return null;
  const { file, onClosed } = subject;

  function close() {
    sheet.close();
    onClosed();
  }
  const save = () =>
    file.type === "pdf" ? report.current?.contentWindow?.print() : download(file);

  return (
    <Sheet control={{ ...sheet, close }} title="Share">
      <SheetBody actions={<Button large grow look="primary" label="Download" onPress={save} />}>
        <Group>
          <ListRow
            label={file.name}
            detail={DESCRIPTIONS[file.type]}
            before={<Icon name="arrow-up-tray" />}
          />
        </Group>
        {file.type === "pdf" && (
          <div className="paper">
            <iframe ref={report} title="Report" src={file.uri} />
          </div>
        )}
      </SheetBody>
    </Sheet>
  );
}
