import { Button, type ButtonProps } from "../base/Button";
import { Icon } from "../base/Icon";

interface Props extends Pick<ButtonProps, "onPress" | "grow" | "oneOf"> {
  kindName: string;
}

export function StopButton({ kindName, ...props }: Props) {
  return (
    <Button
      large
      look="primary"
      label="Stop"
      aria-label={`Stop ${kindName}`}
      before={<Icon name="stop" size={18} tone="onAction" />}
      {...props}
    />
  );
}
