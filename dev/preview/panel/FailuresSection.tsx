import type { ReactElement } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";
import type { Fault } from "../../fakes/Fault";
import type { Store } from "../../fakes/Store";
import { useStore } from "../useStore";
import { Section, SelectField } from "./controls";
import { FAULT_OPTIONS } from "./options";

export function FailuresSection({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const {
    audioFiles,
    audioPlayer,
    billing,
    calendar,
    notifications,
    storage,
    widget,
  } = services;
  return (
    <Section title="Failures">
      <FaultField label="Storage read" store={storage} name="readFault" />
      <FaultField label="Storage write" store={storage} name="writeFault" />
      <FaultField label="Scheduling" store={notifications} name="createFault" />
      <FaultField label="Audio playback" store={audioPlayer} name="fault" />
      <FaultField
        label="Voice segment read"
        store={audioFiles}
        name="readFault"
      />
      <FaultField
        label="Voice clip write"
        store={audioFiles}
        name="writeFault"
      />
      <FaultField label="Calendar read" store={calendar} name="fault" />
      <FaultField label="Store connection" store={billing} name="fault" />
      <FaultField label="Widget storage" store={widget} name="fault" />
    </Section>
  );
}

interface FaultFieldProps<State, Name> {
  label: string;
  store: Store<State>;
  name: Name;
}

function FaultField<Name extends string, State extends Record<Name, Fault>>({
  label,
  store,
  name,
}: FaultFieldProps<State, Name>): ReactElement {
  const state = useStore(store);
  return (
    <SelectField<Fault>
      label={label}
      value={state[name]}
      options={FAULT_OPTIONS}
      onChange={(fault) => store.setState({ ...state, [name]: fault })}
    />
  );
}
