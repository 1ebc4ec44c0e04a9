import type { EventKind } from "../../data/types";
import {
  deleteKind,
  insertKinds,
  orderKinds,
  readKinds,
  updateKind,
} from "../../db/repositories/kinds";
import type { Sql } from "../../device/sql";
import { hasFields } from "../../utils/changedFields";
import { Refusal } from "../../utils/refusal";
import { kindsChanged } from "../changes";
import { selectKinds } from "../slices/journal";
import { selectKindIsRunning } from "../slices/timers";
import type { Thunk } from "../store";

export type KindFields = Pick<EventKind, "name" | "color" | "isTimed" | "isQuick" | "asksSeverity">;

const changeKinds =
  (change: (sql: Sql) => Promise<void>): Thunk =>
  async (dispatch, _, { db }) => {
    const kinds = await db.transaction(async (sql) => {
      await change(sql);
      return readKinds(sql);
    });
    dispatch(kindsChanged(kinds));
  };

export const addKind =
  (fields: KindFields): Thunk =>
  (dispatch, getState, { device }) => {
    const kind: EventKind = {
      ...fields,
      id: device.newId(),
      builtIn: false,
      archived: false,
      sortOrder: (selectKinds(getState()).at(-1)?.sortOrder ?? -1) + 1,
      createdAt: Date.now(),
    };
    return dispatch(changeKinds((sql) => insertKinds(sql, [kind])));
  };

export const editKind =
  (id: string, changed: Partial<KindFields & Pick<EventKind, "archived">>): Thunk =>
  async (dispatch, getState) => {
    if (changed.isTimed !== undefined && selectKindIsRunning(getState(), id)) {
      throw new Refusal("Timed can’t be changed while this kind is running. Stop it first.");
    }
    if (hasFields(changed)) await dispatch(changeKinds((sql) => updateKind(sql, id, changed)));
  };

/** Kinds that `ids` leaves out follow those it names. */
export const reorderKinds =
  (ids: string[]): Thunk =>
  (dispatch, getState) => {
    const all = new Set([...ids, ...selectKinds(getState()).map(({ id }) => id)]);
    return dispatch(changeKinds((sql) => orderKinds(sql, [...all])));
  };

export const removeKind = (id: string) => changeKinds((sql) => deleteKind(sql, id));
