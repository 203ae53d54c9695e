import './randomValues';
import {v4 as uuid} from 'uuid';
import type {Ports} from '../../types/ports';
import {clock} from './clock';
import {deviceLocale} from './deviceLocale';
import {feedback} from './feedback';
import {host} from './host';
import {noAds} from './noAds';
import {connectReminders} from './reminders';
import {storage} from './storage';

/** The real ports. Call once, as the bundle loads: it registers the reminder handlers. */
export function connectPorts(): Ports {
  return {
    ...connectReminders(clock),
    storage,
    clock,
    host,
    feedback,
    deviceLocale,
    ads: noAds,
    newId: () => uuid(),
  };
}
