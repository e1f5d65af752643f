// Reads the API's own description, so that a new route joins the checks that use this with no further word.

export interface FieldSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  maxLength?: number;
  properties?: Record<string, FieldSchema>;
  required?: string[];
}

export interface Field {
  name: string;
  in: "path" | "query" | "header" | "body";
  required: boolean;
  schema: FieldSchema;
}

export interface Route {
  method: string;
  path: string;
  fields: Field[];
  isForm: boolean;
  isForGuests: boolean;
}

interface Operation {
  parameters?: Field[];
  requestBody?: { content: Record<string, { schema: FieldSchema }> };
  security: object[];
}

export interface Description {
  paths: Record<string, Record<string, Operation>>;
}

export function routesIn({ paths }: Description): Route[] {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody, security }]) => {
      const [type, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
      const { properties = {}, required = [] } = content?.schema ?? {};
      const inBody = Object.entries(properties).map(([name, schema]): Field => ({
        name,
        in: "body",
        required: required.includes(name),
        schema,
      }));
      const fields = [...parameters, ...inBody];
      return {
        method: method.toUpperCase(),
        path,
        fields,
        isForm: type === "multipart/form-data",
        isForGuests: security.length !== 1,
      };
    }),
  );
}
