import { createDeviceGateways } from '@/gateways';
import type { ContactsGateway, Gateways, Unsubscribe } from '@/types/gateways';

import type { StandInDevice } from './device';

function addListenerToAll(
  sources: Pick<ContactsGateway, 'addChangeListener'>[],
  listener: () => void,
): Unsubscribe {
  const subscriptions = sources.map((source) => source.addChangeListener(listener));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** The device gateways, with the demo contacts and the offline switch of the development menu. */
export function createPhoneGateways(
  { gateways: standIns }: StandInDevice,
  usesRealContacts: () => boolean,
): Gateways {
  const gateways = createDeviceGateways();
  const selectContacts = () => (usesRealContacts() ? gateways : standIns).contacts;
  const isOnline = () => gateways.network.isOnline() && standIns.network.isOnline();
  return {
    ...gateways,
    contacts: {
      getPermission: () => selectContacts().getPermission(),
      requestPermission: () => selectContacts().requestPermission(),
      listContacts: (page) => selectContacts().listContacts(page),
      presentAccessPicker: () => selectContacts().presentAccessPicker(),
      addChangeListener: (listener) => selectContacts().addChangeListener(listener),
    },
    network: {
      isOnline,
      addChangeListener: (listener) =>
        addListenerToAll([gateways.network, standIns.network], () => listener(isOnline())),
    },
  };
}
