import licences from "../../assets/licences.json";
import { AppText } from "../components/base/AppText";
import { Card } from "../components/base/Card";
import { Group } from "../components/base/Group";
import { Icon } from "../components/base/Icon";
import { SectionHeading } from "../components/base/Label";
import { LinkRow } from "../components/base/ListRow";
import { Passage } from "../components/base/Passage";
import { BackButton } from "../components/frames/BackButton";
import { Screen } from "../components/frames/Screen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { Sheet } from "../components/frames/Sheet";
import { SheetBody } from "../components/frames/SheetBody";
import { useDevice } from "../hooks/useDevice";
import { useSheet } from "../hooks/useSheet";

export function AboutScreen() {
  const { appVersion } = useDevice();
  const licence = useSheet<(typeof licences)[number]>();
  return (
    <Screen actions={<BackButton />}>
      <ScreenTitle eyebrow="Settings">About Ebbnote</ScreenTitle>
      <Card raised>
        <Icon name="ebbnote" size={56} />
        <AppText as="heading">A private health journal that stays on your phone.</AppText>
        <AppText as="time" tone="muted">{`Version ${appVersion}`}</AppText>
      </Card>
      <Passage
        title="A record, not a diagnosis"
        text="Ebbnote keeps what you tell it. If something worries you, speak to a clinician. In an emergency, call your emergency number."
      />
      <SectionHeading text="Licences" />
      <Group>
        {licences.map((item) => (
          <LinkRow
            key={item.work}
            label={item.work}
            detail={item.licence}
            onPress={() => licence.open(item)}
          />
        ))}
      </Group>
      <Sheet control={licence} title={licence.subject?.work ?? ""}>
        <SheetBody>
          {licence.subject && (
            <Passage title={licence.subject.licence} text={licence.subject.text} />
          )}
        </SheetBody>
      </Sheet>
    </Screen>
  );
}
