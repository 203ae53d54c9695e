import {useState} from 'react';
import {titleProblem} from '../Helpers/titleHelper';

export interface TitleDraft {
  /** The props of its `TitleField`. */
  field: {
    value: string;
    limit: number;
    validated: boolean;
    onChange(text: string): void;
  };
  /** Whether the title can be saved. From now on the field shows any problem. */
  validate(): boolean;
}

export function useTitleDraft(initial: string, limit: number): TitleDraft {
  const [value, onChange] = useState(initial);
  const [validated, setValidated] = useState(false);
  return {
    field: {value, limit, validated, onChange},
    validate() {
      setValidated(true);
      return titleProblem(value, limit) === undefined;
    },
  };
}
