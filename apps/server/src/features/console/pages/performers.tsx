/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { eventFields, performer, type Performer } from "@nightlife/contract";
import { z } from "zod";
import { refuse } from "../../../platform/refusal";
import { storeImage } from "../../media/store";
import { updateEvent } from "../editing/event";
import { Field, Form, useVisit } from "../kit/Form";
import { change, post, saveOnce } from "../kit/route";
import { chosenFile, parseForm, PICTURE_MB } from "../kit/typed";
import { editing, editorTab } from "./frames";

function PerformerFields({ name, bio, photoUrl }: Partial<Performer>) {
  const { t } = useVisit();
  return (
    <>
      <Field name="name" label={t("Name", "名字")} value={name} />
      {photoUrl && <img class="picture" src={photoUrl} alt="" />}
      <Field name="bio" type="lines" label={t("Bio", "简介")} value={bio} />
      <Field name="file" type="file" accept="image/*" label={t("Photo", "照片")} />
    </>
  );
}

const performers = editorTab("/performers", ({ t }, event, base) => (
  <>
    {event.performers.map((each) => (
      <Form
        key={each.name}
        action={`${base}/save`}
        hidden={{ was: each.name }}
        fold={each.name}
        submit={t("Save", "保存")}
        upload
        after={
          <Form action={`${base}/remove`} hidden={{ was: each.name }} submit={t("Remove", "移除")} tone="danger" />
        }
      >
        <PerformerFields {...each} />
      </Form>
    ))}
    <Form
      action={`${base}/save`}
      hidden={{ was: "" }}
      fold={t("Add a performer", "添加演出者")}
      submit={t("Add", "添加")}
      upload
    >
      <PerformerFields />
    </Form>
  </>
));

const performerForm = performer
  .pick({ name: true, bio: true })
  .extend({ was: z.string(), file: chosenFile(PICTURE_MB) });

export const performerPages = [
  performers,
  post(performers, "save", "event", async (visit) => {
    const { was, file, ...fields } = parseForm(performerForm, visit);
    const photo = file && { photoUrl: (await storeImage(visit.scope.platform, null, file)).url };
    return saveOnce(visit, async (work) => {
      const [, actor, event] = await editing(work, visit);
      if (fields.name !== was && event.performers.some(({ name }) => name === fields.name))
        refuse("place_label_taken", { label: fields.name }, "name");
      const index = event.performers.findIndex(({ name }) => name === was);
      const edited = event.performers.toSpliced(index < 0 ? event.performers.length : index, 1, {
        photoUrl: "",
        ...event.performers[index],
        ...fields,
        ...photo,
      });
      await updateEvent(
        work,
        actor,
        event,
        parseForm(eventFields.pick({ performers: true }), { body: { performers: edited }, language: visit.language }),
      );
    });
  }),
  change(performers, "remove", "event", performerForm.pick({ was: true }), async (work, { was }, visit) => {
    const [, actor, event] = await editing(work, visit);
    await updateEvent(work, actor, event, { performers: event.performers.filter(({ name }) => name !== was) });
  }),
];
