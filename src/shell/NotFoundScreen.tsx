import { DeadEnd } from "../components/frames/DeadEnd";

export function NotFoundScreen() {
  return (
    <DeadEnd title="There’s nothing here" text="That link doesn’t lead to a screen in Ebbnote." />
  );
}
