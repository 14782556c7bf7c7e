import { Button } from "@/components/ui/Button";
import { ProgressSheet } from "@/components/ui/ProgressSheet";

import { useFilePicker } from "./useFilePicker";

export function ChooseFileButton({ label = "Choose another file" }: { label?: string }) {
  const { pickFile, progress } = useFilePicker();
  return (
    <>
      <Button label={label} onPress={pickFile} />
      {progress && <ProgressSheet {...progress} />}
    </>
  );
}
