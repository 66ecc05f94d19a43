import { exportExpoApp } from '../../scripts/expo';

export default function exportApp() {
  if (!process.env.FOOTLIGHT_KEEP_EXPORT) exportExpoApp('dev/app', ['--platform', 'web']);
}
