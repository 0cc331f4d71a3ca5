import { createContext, type ReactNode, useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { spacing } from "../../theme";
import { SCROLL_PROPS } from "../ui/ScrollBody";

/** Keeps the focused field's lower edge and its error visible under the caret. */
const CARET_CLEARANCE = 56;

/** Scrolls the form to one of its fields. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

interface Props {
  /** The height of what is pinned between the keyboard and the fields. */
  footerHeight: number;
  children: ReactNode;
}

/** A form's scrolling fields. It follows the caret as the keyboard opens and as a field grows. */
export function FormBody({ footerHeight, children }: Props) {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const scrollToField = useCallback((field: View) => {
    if (!content.current) return;
    field.measureLayout(content.current, (_left, top) => scrollView.current?.scrollTo({ y: top }));
  }, []);

  return (
    <KeyboardAwareScrollView
      {...SCROLL_PROPS}
      ref={scrollView}
      bottomOffset={footerHeight + CARET_CLEARANCE}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.medium } });
