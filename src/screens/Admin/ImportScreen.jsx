import { LIMITS, Refusal } from '@warkat/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useForm } from '../../components/form/useForm';
import { Spinner } from '../../components/Icon';
import { Notice, Remark } from '../../components/Notice';
import { Page } from '../../components/Page';
import { OfflineReason, PageBody } from '../../components/PageBody';
import { Setback } from '../../components/Setback';
import { useConfirm } from '../../context/ConfirmContext';
import { useDevice } from '../../context/ServicesContext';
import { ImportOptions } from '../../features/Import/ImportOptions';
import { ImportReport } from '../../features/Import/ImportReport';
import { InvitationsCard } from '../../features/Import/InvitationsCard';
import { FileLine } from '../../features/Letters/FileLine';
import { useImportFileMutation } from '../../services/Admin/adminApi';
import { isRefusal } from '../../services/Http/failure';
import { useFeedback } from '../../utils/useFeedback';
import { useSettled } from '../../utils/useSettled';

const NO_OPTIONS = { box: 'inbox', category: null, retention_years: '', role: null, unit_id: null };
const paramsOf = ({ category, ...others }) => ({ ...others, category_id: category?.id });

/** `kind` is users, categories or letters. A file is previewed anew whenever an option changes. */
export function ImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const device = useDevice();
  const confirm = useConfirm();
  const { failureText } = useFeedback();
  const [file, setFile] = useState(null);
  const [report, setReport] = useState(null);
  const [preview, previewed] = useImportFileMutation();
  const [commit, { data: outcome }] = useImportFileMutation();
  if (previewed.data && previewed.data !== report) setReport(previewed.data);

  const form = useForm({
    initialValues: NO_OPTIONS,
    async onSubmit(options) {
      if (await confirm('import', { n: report.ready }))
        await commit({ kind, file, params: { ...paramsOf(options), commit: true } }).unwrap();
    },
  });
  const options = useSettled(form.values, 500);
  useEffect(() => {
    if (file) preview({ kind, file, params: paramsOf(options) });
  }, [kind, file, options, preview]);

  async function pick() {
    const [picked] = await device.pickFiles({ types: ['*/*'], multiple: false });
    if (picked?.size > LIMITS.importBytes) throw new Refusal('file_too_large');
    if (picked)
      setFile({ name: picked.name, bytes: await picked.read(), mime: 'application/octet-stream' });
  }

  if (outcome) {
    const { added, problem_count, invitations = [] } = outcome;
    const hasCodes = invitations.some((invited) => invited.activation_code);
    return (
      <Page title={t(`import.${kind}.title`)}>
        <PageBody
          actions={
            <Button
              label={t('common.done')}
              look={hasCodes ? 'quiet' : 'main'}
              grow
              onPress={navigation.goBack}
            />
          }
        >
          <Remark
            tone={problem_count ? 'warning' : 'accent'}
            text={t(problem_count ? 'import.partly' : 'import.wholly', {
              n: added,
              bad: problem_count,
            })}
          />
          {invitations.length > 0 && <InvitationsCard invitations={invitations} />}
          <ImportReport report={outcome} />
        </PageBody>
      </Page>
    );
  }

  const ready =
    previewed.isSuccess && options === form.values && report?.ready > 0 && !report.needs.length;
  return (
    <Page title={t(`import.${kind}.title`)}>
      <PageBody
        actions={
          report && (
            <Button
              label={t('import.take', { n: report.ready })}
              disabled={!ready}
              needsServer
              grow
              onPress={form.submit}
            />
          )
        }
      >
        <Card>
          {file ? (
            <FileLine
              file={{ file_name: file.name, size_bytes: file.bytes.length }}
              tile={{ name: 'grid-outline' }}
              tools={previewed.isLoading && <Spinner />}
            />
          ) : (
            <Notice
              icon="grid-outline"
              title={t('import.formats')}
              hint={t(`import.${kind}.about`)}
            />
          )}
          {report?.needs.length > 0 && (
            <Remark
              tone="warning"
              text={t('import.needs', {
                names: report.needs.map((name) => t(`fields.${name}`)).join(', '),
              })}
            />
          )}
          <ImportOptions kind={kind} form={form} report={report} />
          <Button
            label={t(file ? 'import.another' : 'import.choose')}
            icon="attach"
            look={file ? 'quiet' : 'main'}
            needsServer
            onPress={pick}
          />
          <OfflineReason />
        </Card>
        {previewed.error && isRefusal(previewed.error) ? (
          <Remark tone="danger" text={failureText(previewed.error)} />
        ) : (
          <Setback query={previewed} onRetry={() => preview(previewed.originalArgs)} />
        )}
        {report && !previewed.error && <ImportReport report={report} />}
      </PageBody>
    </Page>
  );
}
