id: 394
scientific_name: Knautia arvensis
author: (L.) Coult.
synonyms: [Scabiosa arvensis]
common_names:
  de: Wiesen-Witwenblume
  de_ch: Feld-Witwenblume
  en: Field Scabious
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Flaches lila Köpfchen, Kronen vierzipflig, ohne Spreublätter
    en: Flat lilac head, corollas four-lobed, no receptacle scales
  - organ: leaf
    de: Blätter gegenständig, graugrün, am Stängel meist fiederteilig
    en: Leaves opposite, grey-green, usually deeply lobed on the stem
  - organ: stem
    de: Stängel abstehend, unten rückwärts borstig behaart
    en: Stem hairs spreading, bristly and pointing downwards near the base
morphology:
  de: >-
    Die matt graugrüne Staude hat einen rau behaarten Stängel. Ihre Grundblätter sind oft ungeteilt,
    die gegenständigen Stängelblätter dagegen meist fiederteilig. In den lang gestielten, 3–4
    cm breiten, flachen Köpfchen sind die blau- bis rotlila Randblüten vergrößert. Jede Krone
    hat vier ungleiche Zipfel, der Kelch meist acht helle Borsten.
  en: >-
    This dull grey-green perennial has a roughly hairy stem. Its basal leaves are often undivided,
    whereas the opposite stem leaves are usually deeply lobed. In the long-stalked, flat heads,
    3–4 cm wide, the bluish- to reddish-lilac outer flowers are enlarged. Each corolla has four
    unequal lobes, and the calyx usually eight pale bristles.
facts:
  de: >-
    Die Knautien-Sandbiene versorgt ihre Brut fast nur mit dem rosa Pollen dieser Wiesenpflanze,
    Ameisen verschleppen die Früchte. Als Eselsbrücke gilt: Der Witwe fehlt einer, nämlich der
    fünfte Kronzipfel der Skabiose.
  en: >-
    The Large Scabious Mining Bee feeds its brood almost solely on the pink pollen of this meadow
    plant, and ants carry off the fruits. To remember it: Knautia is one corolla lobe short of
    a true Scabiosa.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [plate, ball]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [entire, toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, rough]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
