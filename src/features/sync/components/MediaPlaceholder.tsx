import type React from 'react';
import type { Attachment } from '../../../models/Attachment';
import type { StyleProp, ViewStyle } from 'react-native';

interface MediaPlaceholderProps {
  attachment: Attachment;
  style?: StyleProp<ViewStyle>;
}

export function MediaPlaceholder(props: MediaPlaceholderProps): React.ReactNode {
  void props;
  return null;
}
