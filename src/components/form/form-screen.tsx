import { type ReactNode, useRef, useState } from "react";
import { View, type ViewInstance } from "react-native";

import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { screenStyles } from "@/components/navigation/screen";
import { ErrorNotice } from "@/components/ui/error-notice";

import { FormContext } from "./form-context";

/** Leaves room for the error or the suggestions under the focused input. */
const FOCUSED_INPUT_MARGIN = 72;

interface FormScreenProps {
  children: ReactNode;
  /** Pinned below the fields, and above the keyboard while it is open. */
  footer: ReactNode;
  /** The failed save, shown above the footer. */
  error: Error | null;
  isReadOnly?: boolean;
  /** False for a screen without a stack header, which must clear the status bar itself. */
  hasHeader?: boolean;
}

export function FormScreen({
  children,
  footer,
  error,
  isReadOnly = false,
  hasHeader = true,
}: FormScreenProps) {
  const { theme, rt } = useUnistyles();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function scrollToField(fieldView: ViewInstance) {
    if (!contentRef.current) return;
    fieldView.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - theme.spacing.lg) }),
    );
  }

  return (
    <FormContext value={{ isReadOnly, scrollToField }}>
      <View style={styles.screen(hasHeader)}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} collapsable={false} style={screenStyles.content}>
            {children}
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: rt.insets.bottom }}>
          <View
            style={screenStyles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ErrorNotice error={error} />
            {footer}
          </View>
        </KeyboardStickyView>
      </View>
    </FormContext>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: (hasHeader: boolean) => ({
    flex: 1,
    paddingTop: hasHeader ? 0 : runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.background,
  }),
}));
