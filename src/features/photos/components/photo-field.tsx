import { useState } from "react";
import { Keyboard, View } from "react-native";

import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native-unistyles";

import { FieldFrame } from "@/components/form/field-frame";
import { type FieldProps, useField } from "@/components/form/use-field";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { Spinner } from "@/components/ui/spinner";
import { Touchable } from "@/components/ui/touchable";

import { useMissingFileNames } from "../hooks/use-missing-file-names";
import { type PhotoSource, usePhotoImport } from "../hooks/use-photo-import";
import { MAX_PHOTO_COUNT, type PhotoValue } from "../lib/photo-schema";
import { PhotoImage } from "./photo-image";
import { PhotoPermissionNotice } from "./photo-permission-notice";
import { PhotoSourceButtons } from "./photo-source-buttons";
import { PhotoViewer } from "./photo-viewer";

interface PhotoFieldProps<Values extends FieldValues> extends FieldProps<Values, PhotoValue[]> {
  onBeforePick: () => Promise<void>;
  /** Completes the message for two denied sources: "…so photos can’t be added". */
  deniedConsequence: string;
}

export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onBeforePick,
  deniedConsequence,
}: PhotoFieldProps<Values>) {
  const field = useField<Values, PhotoValue[]>(control, name);
  const { value: photos, setValue: setPhotos, isReadOnly } = field;
  const { importPhotos, isImporting, importError, deniedSources } = usePhotoImport(onBeforePick);
  const missingFileNames = useMissingFileNames(photos);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const viewedPhoto = viewedIndex === null ? undefined : photos[viewedIndex];
  const freeCount = MAX_PHOTO_COUNT - photos.length;

  function addPhotos(source: PhotoSource) {
    Keyboard.dismiss();
    const nextPhotos = [...photos];
    function onImported(photo: PhotoValue) {
      nextPhotos.push(photo);
      setPhotos([...nextPhotos]);
    }
    importPhotos({ source, maxCount: freeCount, onImported });
  }

  function replacePhoto(target: PhotoValue, source: PhotoSource) {
    importPhotos(
      {
        source,
        maxCount: 1,
        onImported: (replacement) =>
          setPhotos(photos.map((photo) => (photo.id === target.id ? replacement : photo))),
      },
      // iOS cannot present a picker from a modal that is closing, so the viewer closes afterward.
      { onSettled: () => setViewedIndex(null) },
    );
  }

  function removePhoto(target: PhotoValue) {
    setViewedIndex(null);
    setPhotos(photos.filter((photo) => photo.id !== target.id));
  }

  function listViewerActions(photo: PhotoValue) {
    return [
      { label: "Retake", icon: "camera-outline", onPress: () => replacePhoto(photo, "camera") },
      { label: "Replace", icon: "images-outline", onPress: () => replacePhoto(photo, "library") },
      { label: "Remove", icon: "trash-outline", onPress: () => removePhoto(photo) },
    ] as const;
  }

  return (
    <FieldFrame
      field={field}
      label={label}
      hint={freeCount === 0 ? `That is the limit of ${MAX_PHOTO_COUNT} photos.` : hint}
    >
      {(photos.length > 0 || isImporting) && (
        <View style={styles.thumbnails}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={`View photo ${index + 1} of ${photos.length}`}
              disabled={isImporting}
              onPress={() => setViewedIndex(index)}
            >
              <PhotoImage fileName={photo.fileName} width={80} height={100} />
            </Touchable>
          ))}
          {isImporting && (
            <View style={styles.pending}>
              <Spinner />
            </View>
          )}
        </View>
      )}
      {isReadOnly && photos.length === 0 && <AppText color="textMuted">No photos</AppText>}
      {missingFileNames.length > 0 && (
        <Notice
          tone="warning"
          message="A photo’s file is missing from this phone. Tap the photo to replace it."
        />
      )}
      {!isReadOnly && freeCount > 0 && (
        <PhotoSourceButtons
          isCompact={photos.length > 0}
          isInvalid={field.errorMessage !== undefined}
          isDisabled={isImporting}
          onPress={addPhotos}
        />
      )}
      <PhotoPermissionNotice
        deniedSources={deniedSources}
        consequence={deniedConsequence}
        onChoosePhoto={() => freeCount > 0 && addPhotos("library")}
      />
      <ErrorNotice error={importError} />
      {viewedPhoto && (
        <PhotoViewer
          title={`Photo ${photos.indexOf(viewedPhoto) + 1} of ${photos.length}`}
          photo={viewedPhoto}
          isMissing={missingFileNames.includes(viewedPhoto.fileName)}
          onClose={() => setViewedIndex(null)}
        >
          {!isReadOnly &&
            listViewerActions(viewedPhoto).map((action) => (
              <Button
                key={action.label}
                {...action}
                variant="secondary"
                size="compact"
                isDisabled={isImporting}
              />
            ))}
        </PhotoViewer>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  thumbnails: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
  pending: {
    width: 80,
    height: 100,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
