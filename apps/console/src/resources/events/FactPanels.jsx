import { Columns, Facts, Panel, Section } from '../../kit/index.js';

/** Titled lists of facts side by side: `<FactPanels of={{ Schedule: facts }} />`. */
export const FactPanels = ({ of: panels }) => (
  <Columns minWidth={380} sx={{ gap: 3 }}>
    {Object.entries(panels).map(([title, facts]) => (
      <Section key={title} title={title}>
        <Panel sx={{ py: 1, flex: 1 }}>
          <Facts of={facts} />
        </Panel>
      </Section>
    ))}
  </Columns>
);
