import { Row } from '../../components/rows';
import { StackScreen } from '../../components/screen';
import { CREDITS } from '../../text/credits';
import { Section, SectionScrollView } from './section';

export function CreditsScreen() {
  return (
    <StackScreen title="Credits">
      <SectionScrollView>
        {CREDITS.map(({ heading, entries }) => (
          <Section key={heading} title={heading}>
            {entries.map((entry) => (
              <Row key={entry.title} {...entry} />
            ))}
          </Section>
        ))}
      </SectionScrollView>
    </StackScreen>
  );
}
