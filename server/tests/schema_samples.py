"""Valid values for the JSON Schemas of the API, so a test covers each new field by itself."""

import re
from datetime import date, timedelta
from itertools import count
from uuid import uuid4

# Day and month are both valid in the other order, which exposes a wrong DateStyle.
FIRST_MONDAY = date(2027, 1, 4)
TEXT_SAMPLES = ["Jiu-jítsu 柔術 🥋 \"'\\\t\n\u2028%s", "123456", "18:30"]


class SampleBuilder:
    """Fills every field and list. With `prefers_null`, each nullable field is null instead."""

    def __init__(self, openapi, prefers_null=False):
        self.definitions = openapi["components"]["schemas"]
        self.prefers_null = prefers_null
        # Ascending, so a start date precedes the end date declared after it.
        self.mondays = (FIRST_MONDAY + timedelta(weeks=index) for index in count())

    def build_value(self, schema):
        if "$ref" in schema:
            return self.build_value(self.definitions[schema["$ref"].rpartition("/")[2]])
        if options := schema.get("anyOf") or schema.get("oneOf"):
            is_null = self.prefers_null and {"type": "null"} in options
            return None if is_null else self.build_value(options[0])
        if "const" in schema:
            return schema["const"]
        if "enum" in schema:
            return schema["enum"][-1]
        return getattr(self, f"build_{schema['type']}")(schema)

    def build_object(self, schema):
        return {name: self.build_value(field) for name, field in schema["properties"].items()}

    def build_array(self, schema):
        items = schema.get("prefixItems") or [schema["items"]] * schema.get("minItems", 2)
        return [self.build_value(item) for item in items]

    def build_boolean(self, _):
        return True

    def build_integer(self, schema):
        return int(schema["maximum"])

    def build_number(self, schema):
        # The fraction needs more significant digits than the 15 of extra_float_digits=0.
        return schema["maximum"] - schema.get("multipleOf", 1 / 3)

    def build_string(self, schema):
        match schema.get("format"):
            case "uuid":
                return str(uuid4())
            case "email":
                return "athlete@example.com"
            case "date":
                return str(next(self.mondays))
            case "date-time":
                return f"{next(self.mondays)}T23:59:59.999Z"
        return next(
            text
            for text in TEXT_SAMPLES
            if len(text) <= schema.get("maxLength", len(text))
            and re.search(schema.get("pattern", ""), text)
        )
