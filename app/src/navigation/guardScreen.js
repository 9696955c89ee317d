import { Component } from 'react';
import { EmptyState, Screen } from '../components/kit';
import { Coverable } from './Coverable';

/** A phone closes the whole app when a screen throws while drawing. This keeps the fault to that screen. */
class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    const { navigation, children } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <Screen title="Chaabi" pageTitle="Something went wrong" isRoot={!navigation.canGoBack()}>
        <EmptyState
          icon="alert-circle"
          title="This screen could not be shown"
          message="If it happens again, check for an update to the app."
          action={{ title: 'Retry', onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Screen>
    );
  }
}

/** A navigator's `screenLayout`. */
export const guardScreen = (props) => (
  <Coverable>
    <CrashGuard {...props} />
  </Coverable>
);
