import { useAction } from "@/hooks/useAction";
import { useProgress } from "@/hooks/useProgress";
import { useAppDispatch } from "@/hooks/useStore";
import { pickImportFile } from "@/store/imports/pickImportFile";

/** `progress` is set from the opening of the system's picker until the file is in the store. */
export function useFilePicker(onPicked?: () => void) {
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const { progress, trackProgress } = useProgress();

  async function openFile() {
    if (await trackProgress("Opening your file…", () => dispatch(pickImportFile()))) onPicked?.();
  }

  return { pickFile: () => runAction("read that file", openFile), progress };
}
