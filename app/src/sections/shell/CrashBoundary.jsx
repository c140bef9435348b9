import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { Component } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusPage } from "#components";

function CrashScreen({ onRetry }) {
  const { t } = useTranslation(undefined, { keyPrefix: "shell" });
  return (
    <StatusPage
      icon={HeartHandshake}
      title={t("crash.title")}
      message={t("crash.message")}
    >
      <Button label={t("crash.retry")} onPress={onRetry} />
    </StatusPage>
  );
}

/** Replaces `children` with the crash screen after a render error. */
export class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
