id: 568
scientific_name: Potentilla crantzii
author: (Crantz) Fritsch
synonyms: [Potentilla alpestris]
common_names:
  de: Zottiges Fingerkraut
  de_ch: Crantz' Fingerkraut
  en: Alpine Cinquefoil
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Fünf matte, abstehend behaarte Blättchen ohne Silberrand
    en: Five matt leaflets with spreading hairs, no silver edge
  - organ: leaf
    de: Blattzähne stumpf, Endzahn kaum kleiner
    en: Leaf teeth blunt, end tooth scarcely smaller
morphology:
  de: >-
    Die lockeren Stöcke bilden keine wurzelnden Triebe. Ihre Grundblätter haben fünf breit keilförmige,
    einander oft überdeckende Blättchen mit stumpfen, etwa gleich großen Zähnen und abstehenden
    Haaren; die Nebenblätter sind eiförmig. Dünne, bogige Stängel heben die goldgelben Blüten
    über das Laub. Häufig trägt jedes Kronblatt einen orangen Fleck.
  en: >-
    The loose clumps make no rooting shoots. Their basal leaves have five broadly wedge-shaped,
    often overlapping leaflets with blunt, roughly equal teeth and spreading hairs; the stipules
    are ovate. Thin, arching stems lift the golden flowers above the foliage. Each petal frequently
    bears an orange spot.
facts:
  de: >-
    Die arktisch-alpine Art vertritt das Gold-Fingerkraut auf trockeneren, basenreichen Böden,
    etwa in Blaugras- und Nacktriedrasen. Benannt ist sie nach dem Wiener Arzt Heinrich von Crantz,
    der sie als Erdbeere beschrieb.
  en: >-
    This arctic-alpine species replaces Golden Cinquefoil on drier, base-rich soils such as Sesleria
    and Elyna turf. It is named after the Viennese physician Heinrich von Crantz, who described
    it as a strawberry.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate]
  leaf_division: [digitate]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [5_to_9]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [alpine_grassland, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
