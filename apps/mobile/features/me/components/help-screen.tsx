import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout';
import { Card, Icon, ListRow, Section, Text } from '@/components/ui';
import { HELP_TOPICS } from '../help-topics';
import { FeedbackForm } from './feedback-form';

export function HelpScreen(): ReactElement {
  const [open, setOpen] = useState<string | null>(null);
  return (
    <Screen title="Help & Feedback">
      <Section title="Common questions">
        <Card className="gap-0 p-0">
          {HELP_TOPICS.map(({ question, answer }) => {
            const isOpen = open === question;
            return (
              <Fragment key={question}>
                <ListRow
                  label={question}
                  expanded={isOpen}
                  trailing={<Icon as={isOpen ? ChevronUp : ChevronDown} color="faint" size={18} />}
                  onPress={() => setOpen(isOpen ? null : question)}
                />
                {isOpen && (
                  <Text variant="caption" className="px-4 pb-4 pt-1">
                    {answer}
                  </Text>
                )}
              </Fragment>
            );
          })}
        </Card>
      </Section>
      <FeedbackForm />
    </Screen>
  );
}
