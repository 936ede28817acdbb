import type { ComponentType, Ref } from 'react';
import type { PermissionService } from '../permission';

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera extends PermissionService {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
