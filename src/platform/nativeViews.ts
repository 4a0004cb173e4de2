import type { ComponentType } from 'react';

export interface ImageViewerProps {
  uris: string[];
  initialIndex: number;
  Header: ComponentType<{ imageIndex: number }>;
  Footer: ComponentType<{ imageIndex: number }>;
  onClose: () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** Components whose implementation exists only on a phone. */
export interface NativeViews {
  /** Shows images full screen with zoom for as long as it is mounted. */
  ImageViewer: ComponentType<ImageViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
