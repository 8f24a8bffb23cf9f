import { Notice } from "@/components/ui/notice";
import { useServices } from "@/services/services-context";

import type { PhotoSource } from "../hooks/use-photo-import";

interface PhotoPermissionNoticeProps {
  deniedSources: Record<PhotoSource, boolean>;
  /** What the user cannot do without either source. */
  consequence: string;
  onChoosePhoto: () => void;
}

export function PhotoPermissionNotice({
  deniedSources,
  consequence,
  onChoosePhoto,
}: PhotoPermissionNoticeProps) {
  const { openSystemSettings } = useServices();
  const { camera, library } = deniedSources;
  const settingsAction = { label: "Open phone settings", onPress: openSystemSettings };

  if (camera && library) {
    const message = `Wardbook can’t use the camera or your photos, so ${consequence}. Allow either one in your phone’s settings.`;
    return <Notice tone="error" message={message} actions={[settingsAction]} />;
  }
  if (camera) {
    const message =
      "Wardbook can’t use the camera. You can choose a photo from your library instead.";
    const libraryAction = { label: "Choose from library", onPress: onChoosePhoto };
    return (
      <Notice
        tone="warning"
        isAnnounced
        message={message}
        actions={[libraryAction, settingsAction]}
      />
    );
  }
  if (library) {
    const message = "Wardbook can’t open your photos. You can take a photo instead.";
    return <Notice tone="warning" isAnnounced message={message} actions={[settingsAction]} />;
  }
  return null;
}
