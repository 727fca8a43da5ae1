import type { Conversation } from "@orbit/contract/api/chat";
import { photoUrl } from "@orbit/contract/api/photos";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Platform, TextInput, type TextInputKeyPressEvent, View } from "react-native";
import { useOfflineReason } from "@/data/use-online";
import { useChats } from "@/data/use-sync";
import { hasMouse } from "@/device/pointer";
import { t } from "@/i18n";
import { FieldError } from "@/ui/field-error";
import { IconButton } from "@/ui/icon-button";
import { Photo } from "@/ui/photo";
import { Row } from "@/ui/stack";
import type { TextFieldHandle } from "@/ui/text-field";
import { themedStyles } from "@/ui/theme";
import { layout, radius, space, typeScale } from "@/ui/tokens";
import { useInputColors } from "@/ui/use-input-colors";
import { describeMessage } from "./describe-message";
import { quoteOf } from "./entries";
import { Quote } from "./quote";
import { useComposer } from "./use-composer";

/** A phone's input grows with its text by itself. */
const growing = Platform.select<object>({ web: { fieldSizing: "content" } });

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, personId, firstName: name } = conversation;
  const { draft, excess, sendable, uploading, edit, type, addPhoto, send } = useComposer(id);
  const styles = useStyles();
  const inputColors = useInputColors();
  const offlineReason = useOfflineReason();
  const input = useRef<TextFieldHandle>(null);
  const [focused, setFocused] = useState(false);
  const thread = useChats((chats) => (draft.replyTo ? chats.threads[id] : undefined));
  const quote = quoteOf(thread ?? [], draft.replyTo);

  useEffect(() => {
    if (!draft.replyTo && !hasMouse()) return;
    // A sheet that is closing first hands the focus back to its own button.
    const timer = setTimeout(() => input.current?.focus());
    return () => clearTimeout(timer);
  }, [draft.replyTo]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    // Keys that end an input method's composition are meant for it alone.
    if (!hasMouse() || isComposing) return;
    if (key === "Escape") edit({ replyTo: null });
    if (key !== "Enter" || shiftKey) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {quote && (
        <Row>
          <Quote
            title={
              quote.senderId === personId
                ? t("chat.composer.replyingTo", { name })
                : t("chat.composer.replyingToSelf")
            }
            text={describeMessage(quote)}
            style={styles.fill}
          />
          <IconButton
            icon="x"
            label={t("chat.composer.cancelReply")}
            onPress={() => edit({ replyTo: null })}
          />
        </Row>
      )}
      {draft.photo && (
        <Row>
          <Photo
            url={photoUrl(draft.photo, "avatar")}
            label={t("chat.photos.yours")}
            style={styles.thumbnail}
          />
          <IconButton
            icon="x"
            label={t("chat.composer.removePhoto")}
            onPress={() => edit({ photo: null })}
          />
        </Row>
      )}
      <FieldError error={excess > 0 ? t("chat.composer.tooLong", { count: excess }) : undefined} />
      <Row style={styles.bar}>
        <IconButton
          icon="imagePlus"
          variant="surface"
          label={t("chat.composer.addPhoto")}
          busy={uploading}
          disabledReason={offlineReason}
          onPress={addPhoto}
        />
        <View style={[styles.field, focused && styles.focused]}>
          <TextInput
            ref={input}
            multiline
            {...(Platform.OS === "web" && { rows: 1 })}
            aria-label={t("chat.composer.label")}
            placeholder={t("chat.composer.placeholder")}
            {...inputColors}
            maxFontSizeMultiplier={2}
            value={draft.text}
            onChangeText={type}
            onKeyPress={onKeyPress}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.input, growing]}
          />
        </View>
        <IconButton
          icon="arrowUp"
          variant={sendable ? "primary" : "surface"}
          label={t("chat.composer.send")}
          disabled={!sendable}
          onPress={() => {
            send();
            input.current?.focus();
          }}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  bar: { alignItems: "flex-end" },
  thumbnail: { width: 64, height: 64, borderRadius: radius.field },
  field: {
    flex: 1,
    borderRadius: layout.target / 2,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.outline },
  input: {
    ...typeScale.body,
    minHeight: layout.target,
    maxHeight: 132,
    marginVertical: -1,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
