import { feedback, MAX_FEEDBACK_LENGTH } from '@gallery/contract';
import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Card, FormError, FormField, IconButton, Text, toast, useZodForm } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { pickImage, type PickedImage } from '@/services/pick-image';
import { useSendFeedback } from '../hooks/use-account';

export function FeedbackForm(): ReactElement {
  const { control, handleSubmit, reset } = useZodForm(feedback, { text: '' });
  const { length } = useWatch({ control, name: 'text' });
  const [screenshot, setScreenshot] = useState<PickedImage | null>(null);
  const send = useSendFeedback();
  useLeaveGuard(length > 0);

  function onSuccess(): void {
    toast.success('Thank you. Your feedback was sent.');
    reset();
    setScreenshot(null);
  }

  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="text"
        label="Your feedback"
        hint={`Goes to whoever runs your server · ${length} / ${MAX_FEEDBACK_LENGTH}`}
        multiline
      />
      {screenshot ? (
        <Card className="flex-row items-center p-2">
          <Image source={screenshot.uri} accessibilityLabel="" style={{ width: 48, height: 48, borderRadius: 8 }} />
          <Text numberOfLines={1} className="flex-1">
            {screenshot.name}
          </Text>
          <IconButton label="Remove screenshot" icon={X} onPress={() => setScreenshot(null)} />
        </Card>
      ) : (
        <Button
          variant="secondary"
          label="Add a screenshot"
          icon={ImagePlus}
          onPress={() => pickImage().then(setScreenshot, toast.error)}
        />
      )}
      <FormError message={send.error?.message} />
      <Button
        label="Send"
        loading={send.isPending}
        onPress={() => handleSubmit(({ text }) => send.mutate({ text, screenshot }, { onSuccess }))()}
      />
    </View>
  );
}
