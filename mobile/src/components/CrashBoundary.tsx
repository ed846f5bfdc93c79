import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { Button } from './Button';
import { Placeholder } from './Placeholder';

function Apology({ onRestart }: { onRestart: () => void }) {
  return (
    <View role="alert" style={useStyles().page}>
      <Placeholder
        icon="alert-circle-outline"
        tone="red"
        title="Something went wrong"
        hint="What you saved is safe on the server."
        action={<Button label="Start again" onPress={onRestart} />}
      />
    </View>
  );
}

export class CrashBoundary extends Component<{ onRestart: () => void; children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  private readonly restart = () => {
    this.props.onRestart();
    this.setState({ hasCrashed: false });
  };

  override render() {
    return this.state.hasCrashed ? <Apology onRestart={this.restart} /> : this.props.children;
  }
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
