id: 393
scientific_name: Kernera saxatilis
author: (L.) Sweet
synonyms: []
common_names:
  de: Felsen-Kugelschötchen
  de_ch: Felsen-Kugelschötchen
  en: Kernera
levels: [L3]
height_cm: [10, 30]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Kleine, kugelige Schötchen auf dünnen, abstehenden Stielen
    en: Small, globose fruits on thin, spreading stalks
  - organ: habit
    de: Borstig behaarte Rosette in Kalkfelsspalten
    en: Bristly rosette in limestone crevices
morphology:
  de: >-
    Die spateligen, ganzrandigen oder gezähnten Rosettenblätter sind anliegend borstig behaart.
    Der dünne, oft zickzackförmig gebogene Stängel trägt kleine, schmale Blätter und verzweigt
    sich oben in lockere Trauben. In den weißen Blüten sind die vier längeren Staubfäden knieartig
    geknickt. Die fast kugeligen Schötchen messen zwei bis drei Millimeter.
  en: >-
    The spoon-shaped, entire or toothed rosette leaves have appressed bristles. The thin, often
    zigzag stem bears small, narrow leaves and branches above into loose racemes. In the white
    flowers the four longer filaments are bent like a knee. The almost spherical fruits measure
    two to three millimetres.
facts:
  de: >-
    Zusammen mit Aurikel und Stängel-Fingerkraut besiedelt es sonnige Kalkwände, in deren Ritzen
    seine Wurzel tief eindringt. Die Gattung ehrt den Stuttgarter Botaniker Johann Simon von Kerner.
  en: >-
    Together with Auricula it inhabits sunny limestone walls, driving its root deep into the cracks.
    The genus commemorates the Stuttgart botanist and plant illustrator Johann Simon von Kerner.
traits:
  plant_group: [herb]
  growth_form: [upright, rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, appressed]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [silicle]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [rock]
  altitude: [montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
