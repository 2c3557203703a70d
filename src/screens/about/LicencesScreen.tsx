import { Fragment, useState } from 'react';
import licences from '../../assets/licences.json';
import { Block, Card, Hint } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ChevronDown, ChevronRight } from '../../components/icons';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { ABOUT } from '../../constants/settings';
import type { ScreenProps } from '../../navigation/routes';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
    const [open, setOpen] = useState<string | null>(null);
    return (
        <Page {...ABOUT.licences} onBack={navigation.goBack}>
            <Card>
                {licences.works.map(({ name, licence, text }) => (
                    <Fragment key={name}>
                        <Touchable
                            role="button"
                            label={`${name}, ${licence}`}
                            aria-expanded={name === open}
                            onPress={() => setOpen(name === open ? null : name)}>
                            <Row title={name} detail={licence}>
                                <Icon glyph={name === open ? ChevronDown : ChevronRight} />
                            </Row>
                        </Touchable>
                        {name === open && (
                            <Block>
                                <Hint>{text.map(index => licences.paragraphs[index]).join('\n\n')}</Hint>
                            </Block>
                        )}
                    </Fragment>
                ))}
            </Card>
        </Page>
    );
}
