import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { getTemplateIdsByLastUse } from '../../db/template-summaries';
import type { TemplateHeader } from '../../domain/template';
import { formatTemplateCounts } from '../../domain/template-format';
import { useQuery } from '../../providers/use-query';
import { useTemplateSummary } from '../../providers/use-templates';
import { Card, Divider } from '../card';
import { Icon } from '../icon';
import { Row, type RowProps } from '../row';
import { SectionHeader } from '../section-header';
import { TemplateCard } from './template-card';
import { TemplatePickerSheet } from './template-picker-sheet';

const OPTION_COUNT = 3;

interface TemplateChoiceProps {
  /** Null, or the id of a deleted template, selects "Empty list". */
  templateId: string | null;
  onChange(template: TemplateHeader | null): void;
}

/** Lets a new list start from a template. Renders nothing without templates. */
export function TemplateChoice({ templateId, onChange }: TemplateChoiceProps) {
  const templateIds = useQuery('templates', getTemplateIdsByLastUse);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  if (templateIds.length === 0) {
    return null;
  }
  const optionIds = templateIds.filter((id, index) => index < OPTION_COUNT || id === templateId);

  function pickTemplate(template: TemplateHeader) {
    setIsPickerVisible(false);
    onChange(template);
  }

  return (
    <>
      <SectionHeader title="Start from" />
      <Card>
        <View role="radiogroup" aria-label="Start from">
          <RadioRow
            title="Empty list"
            isSelected={!optionIds.some((id) => id === templateId)}
            onPress={() => onChange(null)}
          />
          {optionIds.map((id) => (
            <Fragment key={id}>
              <Divider />
              <TemplateOption templateId={id} isSelected={id === templateId} onSelect={onChange} />
            </Fragment>
          ))}
        </View>
        {templateIds.length > OPTION_COUNT && (
          <>
            <Divider />
            <Row
              icon="content-copy"
              title={`All ${templateIds.length} templates`}
              hasChevron
              onPress={() => setIsPickerVisible(true)}
            />
          </>
        )}
      </Card>
      {isPickerVisible && (
        <TemplatePickerSheet
          title="Start from a template"
          renderItem={({ item }) => (
            <TemplateCard templateId={item} isCompact onPress={pickTemplate} />
          )}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

interface TemplateOptionProps {
  templateId: string;
  isSelected: boolean;
  onSelect(template: TemplateHeader): void;
}

function TemplateOption({ templateId, isSelected, onSelect }: TemplateOptionProps) {
  const summary = useTemplateSummary(templateId);
  if (!summary) {
    return null;
  }
  return (
    <RadioRow
      title={summary.name}
      subtitle={formatTemplateCounts(summary)}
      isSelected={isSelected}
      onPress={() => onSelect(summary)}
    />
  );
}

function RadioRow({ isSelected, ...props }: RowProps & { isSelected: boolean }) {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      }
    />
  );
}
