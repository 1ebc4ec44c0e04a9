import { Component, type ReactNode } from "react";

import { Button } from "../base/Button";
import { Message } from "./Message";

/** Catches a fault in drawing a form's fields. The draft lives above it, so Save still works. */
export class DraftBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Message
        title="This form couldn’t be shown"
        text="What you entered is kept, and Save still works."
      >
        <Button large label="Try again" onPress={() => this.setState({ failed: false })} />
      </Message>
    );
  }
}
