from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, SecretStr
from pydantic.alias_generators import to_camel

API_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    use_attribute_docstrings=True,
    json_schema_serialization_defaults_required=True,
    hide_input_in_errors=True,
)


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = API_CONFIG


def reject_lone_surrogates(secret: SecretStr) -> SecretStr:
    """pydantic makes this check for a constrained str, but not for a SecretStr."""
    try:
        secret.get_secret_value().encode()
    except UnicodeEncodeError:
        raise ValueError("must be valid Unicode") from None
    return secret


Password = Annotated[SecretStr, Field(max_length=200), AfterValidator(reject_lone_surrogates)]
