export interface InputProps<Question> {
  question: Question;
  /** The API describes the values of each question type. */
  values: string[];
  onChange: (values: string[]) => void;
}
