import { zodResolver } from "@hookform/resolvers/zod";
import { reportMessageSchema } from "@rotapin/core/schemas/chat";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { Button, FormSheet, FormTextField } from "@/components/ui";
import { reportMessage } from "@/lib/queries/moderation";
import { showToast } from "@/lib/state/toast-store";

export function ReportSheet({ messageId, onClose }: { messageId: string; onClose: () => void }) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportMessageSchema),
    defaultValues: { reason: "" },
  });
  const report = useMutation({
    mutationFn: (reason: string | null) => reportMessage(messageId, reason),
    onSuccess: () => {
      onClose();
      showToast("Reported to your team's admins");
    },
  });

  return (
    <FormSheet
      isDirty={formState.isDirty}
      onClose={onClose}
      title="Report message"
      subtitle="Your team's admins will see this one message and that you reported it."
      footer={
        <Button
          size="large"
          label="Send report"
          isLoading={report.isPending}
          onPress={handleSubmit(({ reason }) => report.mutate(reason ?? null))}
        />
      }
    >
      <FormTextField multiline control={control} name="reason" label="What's wrong? (optional)" />
    </FormSheet>
  );
}
