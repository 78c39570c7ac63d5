interface Window {
  /** Lets the screenshot script change scenario without loading the bundle again. */
  camberPreview: {
    scenarioNames: string[];
    /** Resolves once the scenario's presses are done. */
    showScenario(name: string): Promise<void>;
  };
}
