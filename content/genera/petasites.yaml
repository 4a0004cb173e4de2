scientific_name: Petasites
family: Asteraceae
common_names:
  de: Pestwurzen
  en: Butterburs
intro:
  de: >-
    Herdenbildende Rhizomstauden an Bächen und auf feuchtem Schutt. Sie blühen im Vorfrühling
    und entfalten erst danach ihre riesigen Blätter. Im Sommer bestimmt man sie nach Blattumriss,
    Filz und dem Nervenverlauf an der Stielbucht.
  en: >-
    Colony-forming, rhizomatous perennials of streamsides and damp scree. They flower in early
    spring and only then unfold their huge leaves. In summer they are named by leaf outline, felt
    and the course of the veins at the basal notch.
features:
  - organ: flower
    de: Viele zungenlose Köpfchen traubig auf beschupptem Schaft
    en: Many rayless heads in a raceme on a scaly stalk
  - organ: leaf
    de: Blätter grundständig, sehr groß, nach der Blüte erscheinend
    en: Leaves basal, very large, appearing after flowering
