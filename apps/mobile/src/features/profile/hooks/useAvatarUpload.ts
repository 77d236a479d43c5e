import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components/feedback";
import { pickPhotos, squarePhoto, uploadPhoto, type LocalPhoto } from "../../media/services/photos.service";

/** Picks, crops and uploads an avatar. A photo whose upload failed is kept for `retry`. */
export function useAvatarUpload(onUploaded: (url: string) => void) {
  const { t } = useTranslation("media");
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (photo: LocalPhoto) => uploadPhoto(photo, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: (url) => onUploaded(url),
  });

  async function pick() {
    const [picked] = await pickPhotos();
    if (picked) await squarePhoto(picked).then(upload.mutate, () => toast.failure(t("unreadable")));
  }

  return {
    pick,
    retry: () => upload.variables && upload.mutate(upload.variables),
    forget: upload.reset,
    busy: upload.isPending,
    progress,
    failure: upload.error?.message,
    previewUri: upload.variables?.uri,
  };
}
