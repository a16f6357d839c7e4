export interface PanelAction {
  label: string;
  run(): void | Promise<void>;
}

/** A stand-in for a device service, with the buttons that it adds to the dev panel. */
export type Fake<Service> = Service & { panelActions: PanelAction[] };
