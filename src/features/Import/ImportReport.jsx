import { useTranslation } from 'react-i18next';
import { Card, Fact } from '../../components/Card';
import { Folded } from '../../components/Folded';
import { RowText } from '../../components/Row';
import { useFeedback } from '../../utils/useFeedback';
import { dotted } from '../../utils/words';

/** How the server understood a file: its counts, its bad rows and its columns. */
export function ImportReport({ report }) {
  const { t } = useTranslation();
  const { failureText } = useFeedback();
  return (
    <>
      <Card>
        {['rows', report.added ? 'added' : 'ready', 'already', 'problem_count'].map((count) => (
          <Fact key={count} label={t(`import.counts.${count}`)} value={String(report[count])} />
        ))}
      </Card>
      {report.problems.length > 0 && (
        <Card title={t('import.problems')}>
          <Folded shown={10}>
            {report.problems.map(({ row, sheet, fields, value }, place) => (
              <RowText
                key={place}
                title={dotted(sheet, t('import.row', { n: row }), value)}
                detail={failureText({ code: 'invalid', fields })}
              />
            ))}
          </Folded>
        </Card>
      )}
      <Card title={t('import.columns')}>
        {report.columns.map(({ header, field, sample }, place) => (
          <RowText
            key={place}
            title={`${header} → ${field ? t(`fields.${field}`) : t('import.unused')}`}
            detail={sample}
          />
        ))}
      </Card>
    </>
  );
}
