from uuid import UUID

from ansero.models.deals import PipelineStage


def build_default_stages(company_id: UUID) -> list[PipelineStage]:
    return [
        PipelineStage(company_id=company_id, position=0, name="New", color="#64748b"),
        PipelineStage(company_id=company_id, position=1, name="Won", color="#16a34a", is_won=True),
        PipelineStage(
            company_id=company_id, position=2, name="Lost", color="#dc2626", is_lost=True
        ),
    ]
