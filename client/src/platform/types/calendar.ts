import type { Appointment } from '@footlight/domain';

/** A calendar of the app's own on the device. */
export interface CalendarMirror {
  kind: 'mirror';
  requestAccess(): Promise<boolean>;
  keepInStep(appointments: Appointment[], color: string): Promise<void>;
  remove(): Promise<void>;
}

export interface CalendarFile {
  kind: 'file';
  download(appointments: Appointment[]): Promise<void>;
}

export interface CalendarPlatform {
  /** A phone offers it in the calendar's own form, and a browser downloads it. */
  addOne(appointment: Appointment): Promise<'offered' | 'downloaded' | 'denied'>;
  exporter: CalendarMirror | CalendarFile;
}
